import { useId } from "react";
import { ClipPath, Defs, G, Image, Path } from "react-native-svg";

import { cardboard } from "../../design/jigsaw";

/** The part of the photo inside `path`, with edges that catch the light. Goes inside an Svg. */
export function Cardboard({ path, cut, uri }) {
  const id = `cut${useId().replace(/\W/g, "")}`;
  const edge = { d: path, fill: "none", strokeLinejoin: "round" };
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <Path d={path} fill={cardboard.paper} />
      <G clipPath={`url(#${id})`}>
        <Image href={{ uri }} width={cut.size} height={cut.size} preserveAspectRatio="none" />
        <Path {...edge} stroke={cardboard.light} strokeWidth={1.1} transform="translate(0.8 0.9)" />
      </G>
      <Path {...edge} stroke={cardboard.shade} strokeWidth={0.9} />
    </>
  );
}
