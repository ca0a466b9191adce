export const SAMPLE_IMAGE = {
  uri: "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAAEklEQVR4nGNkaGhgYGBgYgADAAuqAQTkKlkHAAAAAElFTkSuQmCC",
  width: 2,
  height: 2,
};
