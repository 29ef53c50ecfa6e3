// Hermes has no Intl.PluralRules, which i18next needs for the _one and _other keys.
import "intl-pluralrules";

import { createInstance } from "i18next";

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${"one" | "other"}` ? Base : Key;

type Translator<Catalog> = (
  key: WithoutPluralSuffix<keyof Catalog> & string,
  values?: Record<string, string | number>,
) => string;

const i18n = createInstance();
void i18n.init({
  lng: "en",
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Registers a feature's English catalog, and returns a `t` that accepts only its keys. */
export function createTranslator<Catalog extends Record<string, string>>(
  namespace: string,
  catalog: Catalog,
): Translator<Catalog> {
  i18n.addResourceBundle("en", namespace, catalog);
  return (key: string, values) => i18n.t(key, { ...values, ns: namespace });
}
