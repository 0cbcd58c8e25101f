export const SAMPLE_NOTICE = {
  kind: "billing",
  title: { en: "Statement", he: "פירוט חיוב" },
  body: { en: "Your total is ₪8.00", he: "הסכום לתשלום הוא ₪8.00" },
  link: "/trips"
};
