import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Box } from '../../../components/Box';
import { SectionHeading } from '../../../components/Heading';
import { HeroCard } from '../../../components/HeroCard';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { formatPercent } from '../../../lib/money';
import {
  COURIER_AD_VALOREM_PCT,
  getCategoryRules,
  getCategoryStatus,
  getPermitAgency,
  PERMIT_AGENCIES,
  type CategoryId,
  type PermitId,
} from '../categories';
import { CATEGORY_ICONS } from './categoryIcons';
import { GuideSection } from './GuideSection';
import { useCategoryText } from './useCategoryText';

function StatusHero({ categoryId }: { categoryId: CategoryId }) {
  const { t } = useTranslation('importGuide');
  const { name, status } = useCategoryText(categoryId);
  return (
    <HeroCard>
      <Box flexDirection="row" alignItems="center" gap="m">
        <IconTile
          icon={CATEGORY_ICONS[categoryId]}
          tone={getCategoryRules(categoryId).isProhibited ? 'negative' : 'accent'}
        />
        <Text variant="heading" color="onHero" role="heading" flex={1}>
          {name}
        </Text>
      </Box>
      <Text variant="title" color="onHero">
        {status}
      </Text>
      <Text color="onHeroMuted">
        {t(`statusMessage.${getCategoryStatus(categoryId)}`, {
          agency: getPermitAgency(categoryId),
        })}
      </Text>
    </HeroCard>
  );
}

function PermitCard({ permitId }: { permitId: PermitId }) {
  const { t } = useTranslation('importGuide');
  return (
    <ListCard>
      <GuideSection title={t('permit.agency')} body={t(`agencies.${PERMIT_AGENCIES[permitId]}`)} />
      <GuideSection title={t('permit.scope')} body={t(`permits.${permitId}.scope`)} />
      <GuideSection title={t('permit.personalUse')} body={t(`permits.${permitId}.personalUse`)} />
      <GuideSection title={t('permit.resale')} body={t('permit.resaleMessage')} />
    </ListCard>
  );
}

function DutyCard({ tariffPct }: { tariffPct?: string }) {
  const { t } = useTranslation('importGuide');
  return (
    <>
      <SectionHeading title={t('duty.heading')} />
      <ListCard>
        <GuideSection
          title={t('duty.courier')}
          body={t('duty.courierMessage')}
          accessory={
            <Text variant="amount" color="primary">
              {formatPercent(COURIER_AD_VALOREM_PCT, 0)}
            </Text>
          }
        />
        <GuideSection
          title={t('duty.ownRate')}
          body={t('duty.ownRateMessage')}
          accessory={
            <Badge
              tone="neutral"
              label={tariffPct ? formatPercent(tariffPct, 0) : t('duty.unknownRate')}
            />
          }
        />
      </ListCard>
    </>
  );
}

export function CategoryDetails({ categoryId }: { categoryId: CategoryId }) {
  const { t } = useTranslation('importGuide');
  const { permitId, tariffPct, hasWirelessModels, isProhibited } = getCategoryRules(categoryId);
  return (
    <>
      <StatusHero categoryId={categoryId} />
      {hasWirelessModels && <Banner tone="info" icon={Wifi} message={t('permit.wireless')} />}
      {permitId && <PermitCard permitId={permitId} />}
      {!isProhibited && <DutyCard tariffPct={tariffPct} />}
    </>
  );
}
