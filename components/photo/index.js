export { Photo } from "./Photo";
export { PhotoTile } from "./PhotoTile";
