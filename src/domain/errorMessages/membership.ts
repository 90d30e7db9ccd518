export const MEMBERSHIP_ERROR_MESSAGES = {
  BILLING_UNREACHABLE: "The store couldn’t be reached. Check your connection, then try again.",
  BILLING_REFUSED:
    "The store didn’t accept that. Check your store account and payment method, then try again.",
  BILLING_UNVERIFIED: "The store couldn’t confirm your purchase. Try Restore purchases.",
  BILLING_ALREADY_OWNED: "Your store account already has this plan. Try Restore purchases.",
  BILLING_SUSPENDED:
    "Your subscription is paused or has a payment problem. Resume it in the store.",
};
