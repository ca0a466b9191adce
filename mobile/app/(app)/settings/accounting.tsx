export { AccountingScreen as default } from "@/components/accounting/AccountingScreen";
