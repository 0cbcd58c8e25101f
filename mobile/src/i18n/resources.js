import accountAr from "./locales/account/ar.json";
import accountEn from "./locales/account/en.json";
import accountHe from "./locales/account/he.json";
import accountRu from "./locales/account/ru.json";
import commonAr from "./locales/common/ar.json";
import commonEn from "./locales/common/en.json";
import commonHe from "./locales/common/he.json";
import commonRu from "./locales/common/ru.json";
import feedbackAr from "./locales/feedback/ar.json";
import feedbackEn from "./locales/feedback/en.json";
import feedbackHe from "./locales/feedback/he.json";
import feedbackRu from "./locales/feedback/ru.json";
import homeAr from "./locales/home/ar.json";
import homeEn from "./locales/home/en.json";
import homeHe from "./locales/home/he.json";
import homeRu from "./locales/home/ru.json";
import onboardingAr from "./locales/onboarding/ar.json";
import onboardingEn from "./locales/onboarding/en.json";
import onboardingHe from "./locales/onboarding/he.json";
import onboardingRu from "./locales/onboarding/ru.json";
import planAr from "./locales/plan/ar.json";
import planEn from "./locales/plan/en.json";
import planHe from "./locales/plan/he.json";
import planRu from "./locales/plan/ru.json";
import rideAr from "./locales/ride/ar.json";
import rideEn from "./locales/ride/en.json";
import rideHe from "./locales/ride/he.json";
import rideRu from "./locales/ride/ru.json";
import surveysAr from "./locales/surveys/ar.json";
import surveysEn from "./locales/surveys/en.json";
import surveysHe from "./locales/surveys/he.json";
import surveysRu from "./locales/surveys/ru.json";
import tripsAr from "./locales/trips/ar.json";
import tripsEn from "./locales/trips/en.json";
import tripsHe from "./locales/trips/he.json";
import tripsRu from "./locales/trips/ru.json";

export const resources = {
  ar: {
    account: accountAr,
    common: commonAr,
    feedback: feedbackAr,
    home: homeAr,
    onboarding: onboardingAr,
    plan: planAr,
    ride: rideAr,
    surveys: surveysAr,
    trips: tripsAr
  },
  en: {
    account: accountEn,
    common: commonEn,
    feedback: feedbackEn,
    home: homeEn,
    onboarding: onboardingEn,
    plan: planEn,
    ride: rideEn,
    surveys: surveysEn,
    trips: tripsEn
  },
  he: {
    account: accountHe,
    common: commonHe,
    feedback: feedbackHe,
    home: homeHe,
    onboarding: onboardingHe,
    plan: planHe,
    ride: rideHe,
    surveys: surveysHe,
    trips: tripsHe
  },
  ru: {
    account: accountRu,
    common: commonRu,
    feedback: feedbackRu,
    home: homeRu,
    onboarding: onboardingRu,
    plan: planRu,
    ride: rideRu,
    surveys: surveysRu,
    trips: tripsRu
  }
};
