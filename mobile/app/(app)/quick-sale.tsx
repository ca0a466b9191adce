export { QuickSaleScreen as default } from "@/components/checkout/QuickSaleScreen";
