export { DeleteBusinessScreen as default } from "@/components/settings/DeleteBusinessScreen";
