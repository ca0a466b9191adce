export { RuleListScreen as default } from "@/components/notificationRules/RuleListScreen";
