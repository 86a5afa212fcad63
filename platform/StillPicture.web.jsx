const FILL = { position: "absolute", width: "100%", height: "100%" };

// expo-image measures and wraps each picture, which a grid of them cannot afford.
export default function StillPicture({ uri, fit }) {
  return <img src={uri} alt="" draggable={false} style={{ ...FILL, objectFit: fit }} />;
}
