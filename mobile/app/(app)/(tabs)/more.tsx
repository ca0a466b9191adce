export { MoreScreen as default } from "@/components/navigation/MoreScreen";
