import { Image } from "expo-image";
import mascot from "../../assets/mascot.svg";

export default function Mascot({ size }) {
  return (
    <Image source={mascot} alt="" style={{ width: size, height: size, alignSelf: "center" }} />
  );
}
