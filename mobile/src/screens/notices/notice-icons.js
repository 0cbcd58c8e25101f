import BadgePercent from "lucide-react-native/icons/badge-percent";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import CreditCard from "lucide-react-native/icons/credit-card";
import MessageSquare from "lucide-react-native/icons/message-square";
import ReceiptText from "lucide-react-native/icons/receipt-text";

export const NOTICE_ICONS = {
  card: CreditCard,
  billing: ReceiptText,
  profile: BadgePercent,
  reply: MessageSquare,
  survey: ClipboardList
};
