import type { LinkAnalysis } from '@/lib/link/analyzeLink';
import type { LinkContent } from '@/lib/link/content';

export interface AnalyzedLink {
  link: LinkContent;
  analysis: LinkAnalysis;
}
