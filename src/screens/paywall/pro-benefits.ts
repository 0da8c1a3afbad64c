import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Cloud from 'lucide-react-native/icons/cloud';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Trophy from 'lucide-react-native/icons/trophy';
import Video from 'lucide-react-native/icons/video';
import Workflow from 'lucide-react-native/icons/workflow';

import type { ProFeature } from '@/domain/pro-features';

export type ProBenefit = {
  title: string;
  detail: string;
  icon: LucideIcon;
  features: readonly ProFeature[];
};

const PRO_BENEFITS: readonly ProBenefit[] = [
  {
    title: 'Your log on every device',
    detail: 'Cloud sync and the web app',
    icon: Cloud,
    features: ['sync'],
  },
  {
    title: 'See what to work on',
    detail: 'Statistics, partner trends and issues',
    icon: ChartLine,
    features: ['statistics', 'partnerTrend', 'issues'],
  },
  {
    title: 'Keep score at tournaments',
    detail: 'Match log and a live scoreboard',
    icon: Trophy,
    features: ['competition', 'scoreboard'],
  },
  {
    title: 'Follow an injury until it heals',
    detail: 'Body map and daily check-ins',
    icon: Bandage,
    features: ['injuries'],
  },
  {
    title: 'Map out your game',
    detail: 'Flowcharts linked to the guide',
    icon: Workflow,
    features: ['gamePlans'],
  },
  {
    title: 'Remember every detail',
    detail: 'Videos, notebook photos and dictation',
    icon: Video,
    features: ['videos', 'photos', 'dictation'],
  },
  {
    title: 'Log from your watch',
    detail: 'Workouts and heart rate',
    icon: HeartPulse,
    features: ['health'],
  },
  {
    title: 'Take your log anywhere',
    detail: 'Export to PDF, Word and CSV',
    icon: FileUp,
    features: ['export'],
  },
];

/** Returns every benefit, with the one that contains `leadingFeature` first. */
export function listProBenefits(leadingFeature?: ProFeature): ProBenefit[] {
  const isLeading = ({ features }: ProBenefit): boolean =>
    features.some((item) => item === leadingFeature);
  return [...PRO_BENEFITS.filter(isLeading), ...PRO_BENEFITS.filter((item) => !isLeading(item))];
}
