export { JobListScreen as default } from "@/components/schedule/JobListScreen";
