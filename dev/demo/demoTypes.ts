export interface DemoSession {
  daysAgo: number;
  /** Local time in the format HH:mm. */
  startTime: string;
  durationMin: number;
  /** One quick note per line. */
  notes: string;
  source: 'manual' | 'voice';
  photos: { assetId: number; caption: string | null }[];
  materials: { name: string; quantity: number | null; unit: string | null }[];
  issues: { text: string; status: 'open' | 'resolved' }[];
}

export interface DemoProject {
  title: string;
  category: string;
  status: 'active' | 'archived';
  /** The first item is the displayed next step. */
  nextSteps: string[];
  /** Sorted oldest first. */
  sessions: DemoSession[];
}
