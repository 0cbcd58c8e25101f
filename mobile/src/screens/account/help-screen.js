import * as MailComposer from "expo-mail-composer";
import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Screen } from "@/components/screen";
import { Section } from "@/components/section";
import { useDevice } from "@/device/device-context";
import { FaqItem } from "@/screens/account/faq-item";

const QUESTIONS_BY_TOPIC = {
  riding: ["paying", "offline", "inspector", "changing", "modes"],
  billing: ["fare", "passes", "charges", "declined", "dispute"],
  account: ["discount", "privacy"]
};

async function openMailComposer({ address, subject }) {
  // On iOS the composer needs an account in Apple Mail. A mailto: link opens any other mail app.
  if (await MailComposer.isAvailableAsync()) {
    await MailComposer.composeAsync({ recipients: [address], subject });
  } else {
    await Linking.openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}`);
  }
}

function SupportContact() {
  const { t } = useTranslation("account");
  const { supportEmail } = useDevice().settings;
  const [hasComposerFailed, setHasComposerFailed] = useState(false);

  function writeToSupport() {
    const draft = { address: supportEmail, subject: t("help.mailSubject") };
    openMailComposer(draft).catch(() => setHasComposerFailed(true));
  }

  return (
    <>
      {hasComposerFailed && <Banner tone="warning" message={t("help.noMailApp")} />}
      <Button icon={Mail} label={t("help.writeToSupport")} onPress={writeToSupport} />
      <AppText selectable isCentered variant="caption" color="textSoft">
        {supportEmail}
      </AppText>
    </>
  );
}

export function HelpScreen() {
  const { t } = useTranslation("account");
  return (
    <Screen title={t("help.title")} footer={<SupportContact />}>
      {Object.entries(QUESTIONS_BY_TOPIC).map(([topic, questionKeys]) => (
        <Section key={topic} title={t(`help.topics.${topic}`)}>
          <Card isList>
            {questionKeys.map((key) => (
              <FaqItem
                key={key}
                question={t(`faq.${key}.question`)}
                answer={t(`faq.${key}.answer`)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
