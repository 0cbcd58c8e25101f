import { Tabs } from "expo-router/js-tabs";
import House from "lucide-react-native/icons/house";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Route from "lucide-react-native/icons/route";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { useLanguageSync } from "@/hooks/use-language-sync";
import { usePushRegistration } from "@/hooks/use-push-registration";
import { TabBar } from "@/navigation/tab-bar";

const createTabOptions = (title, Icon) => ({ title, tabBarIcon: (props) => <Icon {...props} /> });

/** The four tabs. They stay mounted under every other screen while a rider is signed in. */
export function TabNavigator() {
  const { t } = useTranslation();
  useLanguageSync();
  usePushRegistration();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={createTabOptions(t("tabs.home"), House)} />
      <Tabs.Screen name="plan" options={createTabOptions(t("tabs.plan"), Route)} />
      <Tabs.Screen name="trips" options={createTabOptions(t("tabs.trips"), ReceiptText)} />
      <Tabs.Screen name="account" options={createTabOptions(t("tabs.account"), UserRound)} />
    </Tabs>
  );
}
