import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SentCode } from '../features/auth/components/EmailForm';
import type { QuoteRoute } from '../features/calculator/quoteResult';
import type { ArticleId } from '../features/import-guide/articles';
import type { CategoryId } from '../features/import-guide/categories';
import type { CopyKind } from '../features/quotes/copyQuote';
import type { ProductTarget } from '../features/storefront/components/product-editor/ProductEditor';

export type PageParamList = {
  CalculateHome: undefined;
  /** With `closesOnSave`, saving returns to the previous page instead of opening the quote. */
  Calculator: { route: QuoteRoute; closesOnSave?: boolean };
  Quote: { quoteId: string };
  QuoteCopy: { quoteId: string; kind: CopyKind };
  QuoteHistory: undefined;
  Scenarios: { quoteId: string };
  ComparisonProducts: undefined;
  ComparisonQuotes: { productName: string; originQuoteId?: string };
  Comparison: { productName: string; quoteIds: string[] };
  Track: undefined;
  ShipmentDetail: { shipmentId: string };
  Rate: undefined;
  SignIn: undefined;
  SignInCode: SentCode;
  Store: undefined;
  StoreSetup: undefined;
  StoreSettings: undefined;
  StoreDetails: undefined;
  ProductEditor: ProductTarget;
  More: undefined;
  Backup: undefined;
  ImportGuide: undefined;
  GuideCategory: { categoryId: CategoryId };
  GuideArticle: { articleId: ArticleId };
  About: undefined;
};

export type TabName = 'CalculateTab' | 'TrackTab' | 'RateTab' | 'StoreTab' | 'MoreTab';

export type TabParamList = Record<TabName, NavigatorScreenParams<PageParamList> | undefined>;

export type RouteParamList = PageParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type PageProps<Name extends keyof PageParamList> = NativeStackScreenProps<
  RouteParamList,
  Name
>;
