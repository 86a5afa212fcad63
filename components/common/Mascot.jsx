import { Image } from "expo-image";
import mascot from "../../assets/mascot.svg";

export default function Mascot({ size }) {
  return (
    <Image
      source={mascot}
      accessibilityLabel=""
      style={{ width: size, height: size, alignSelf: "center" }}
    />
  );
}
