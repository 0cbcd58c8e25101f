/** A number that has no account yet, and a national ID with a valid check digit. */
export const SAMPLE_SIGN_UP = { phone: "0501234567", nationalId: "123456782" };

/** `account` holds the options of `signUpRider`. */
export const TEST_RIDERS = {
  commuter: {
    title: "Commuter",
    description: "Debit card, and a settled period",
    phone: "0585550101",
    account: { lastName: "Commuter", nationalId: "000000026", card: "debit" }
  },
  student: {
    title: "Student",
    description: "Approved discount, credit card",
    phone: "0585550102",
    account: { lastName: "Student", nationalId: "000000034", card: "credit", profile: "student" }
  },
  declined: {
    title: "Declined card",
    description: "Owes a fare, and cannot scan",
    phone: "0585550103",
    account: { lastName: "Declined", nationalId: "000000042", card: "declining" }
  }
};
