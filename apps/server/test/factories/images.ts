import sharp from "sharp";

export function createImage(width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background: "red" } });
}

export function uploadImage(user, kind, bytes) {
  const body = new FormData();
  body.append("file", new Blob([bytes], { type: "image/jpeg" }), "image.jpg");
  return user.put(`/me/images/${kind}`, body);
}
