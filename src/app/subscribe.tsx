export { SubscribeScreen as default } from "@/screens/membership/MembershipScreen";
