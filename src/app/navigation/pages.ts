import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import type { ComponentType } from 'react';

import type { IconComponent } from '../../components/Icon';
import type { es } from '../../i18n/es';
import { AboutPage } from '../../pages/AboutPage';
import { BackupPage } from '../../pages/BackupPage';
import { CalculateHomePage } from '../../pages/CalculateHomePage';
import { CalculatorPage } from '../../pages/CalculatorPage';
import { ComparisonPage } from '../../pages/ComparisonPage';
import { ComparisonProductsPage } from '../../pages/ComparisonProductsPage';
import { ComparisonQuotesPage } from '../../pages/ComparisonQuotesPage';
import { GuideArticlePage } from '../../pages/GuideArticlePage';
import { GuideCategoryPage } from '../../pages/GuideCategoryPage';
import { ImportGuidePage } from '../../pages/ImportGuidePage';
import { MorePage } from '../../pages/MorePage';
import { ProductEditorPage } from '../../pages/ProductEditorPage';
import { QuoteCopyPage } from '../../pages/QuoteCopyPage';
import { QuoteHistoryPage } from '../../pages/QuoteHistoryPage';
import { QuotePage } from '../../pages/QuotePage';
import { RatePage } from '../../pages/RatePage';
import type { PageParamList, PageProps, TabName } from '../../pages/routes';
import { ShipmentDetailPage } from '../../pages/ShipmentDetailPage';
import { ScenariosPage } from '../../pages/ScenariosPage';
import { SignInCodePage } from '../../pages/SignInCodePage';
import { SignInPage } from '../../pages/SignInPage';
import { StoreDetailsPage } from '../../pages/StoreDetailsPage';
import { StorePage } from '../../pages/StorePage';
import { StoreSettingsPage } from '../../pages/StoreSettingsPage';
import { StoreSetupPage } from '../../pages/StoreSetupPage';
import { TrackPage } from '../../pages/TrackPage';

export type Pages = { [Name in keyof PageParamList]?: ComponentType<PageProps<Name>> };

export interface Tab {
  name: TabName;
  labelKey: keyof typeof es.common.tabs;
  icon: IconComponent;
  /** The one page at the bottom of the tab's stack. */
  firstPage: Pages;
}

export const tabs: readonly Tab[] = [
  {
    name: 'CalculateTab',
    labelKey: 'calculate',
    icon: Calculator,
    firstPage: { CalculateHome: CalculateHomePage },
  },
  { name: 'TrackTab', labelKey: 'track', icon: Package, firstPage: { Track: TrackPage } },
  { name: 'RateTab', labelKey: 'rate', icon: ChartLine, firstPage: { Rate: RatePage } },
  { name: 'StoreTab', labelKey: 'store', icon: Store, firstPage: { Store: StorePage } },
  { name: 'MoreTab', labelKey: 'more', icon: Ellipsis, firstPage: { More: MorePage } },
];

/** Pages that open in the current stack: inside a tab, or above a full-screen page. */
export const detailPages: Pages = {
  QuoteHistory: QuoteHistoryPage,
  Scenarios: ScenariosPage,
  ComparisonProducts: ComparisonProductsPage,
  ComparisonQuotes: ComparisonQuotesPage,
  Comparison: ComparisonPage,
  ImportGuide: ImportGuidePage,
  GuideCategory: GuideCategoryPage,
  GuideArticle: GuideArticlePage,
  ShipmentDetail: ShipmentDetailPage,
  StoreSettings: StoreSettingsPage,
  About: AboutPage,
};

/** Pages that cover the tab bar. */
export const fullScreenPages: Pages = {
  Calculator: CalculatorPage,
  Quote: QuotePage,
  QuoteCopy: QuoteCopyPage,
  SignIn: SignInPage,
  SignInCode: SignInCodePage,
  StoreSetup: StoreSetupPage,
  StoreDetails: StoreDetailsPage,
  ProductEditor: ProductEditorPage,
  Backup: BackupPage,
};
