/** A web address, without the punctuation that ends its sentence. */
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)"'”’])/;

/** Splits `body` into plain text and web addresses, in order. */
export function splitLinks(body: string): { text: string; isLink: boolean }[] {
  // `split` puts each captured group at an odd index.
  return body.split(LINK_PATTERN).map((text, index) => ({ text, isLink: index % 2 === 1 }));
}
