import { renderRoot } from '../renderRoot';
import { PreviewPage } from './PreviewPage';

renderRoot(<PreviewPage />);
