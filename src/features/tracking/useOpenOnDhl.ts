import { useFailureToast } from '../../components/useFailureToast';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/ServicesContext';

const trackingPages = {
  es: 'https://www.dhl.com/pe-es/home/rastreo.html',
  en: 'https://www.dhl.com/pe-en/home/tracking.html',
};

/** Returns a function that opens a shipment on DHL's site, in the user's language. */
export function useOpenOnDhl(): (trackingNumber: string) => Promise<void> {
  const { device } = useServices();
  const language = useLanguage();
  const showFailure = useFailureToast();
  return (trackingNumber) =>
    device
      .openUrl(
        `${trackingPages[language]}?tracking-id=${encodeURIComponent(trackingNumber)}&submit=1`,
      )
      .catch(showFailure);
}
