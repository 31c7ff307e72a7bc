export { PermissionNotice } from "./PermissionNotice";
