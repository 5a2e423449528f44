import type { KeyEvent, Run, RunTrack, RunVideo } from '@/types/run';
import type { FileStore } from '@/types/services';

const FORMAT_VERSION = 1;

/** What is known about a run when it is armed. */
export type RunHeader = Pick<
  Run,
  'id' | 'params' | 'liquid' | 'roomId' | 'calibrationId' | 'scaleMarks' | 'startedAt'
> &
  Partial<Pick<Run, 'leadingResult'>>;

export interface RecordedDrop {
  header: RunHeader;
  track: RunTrack;
  events: KeyEvent[];
  /** Null when recording failed, or when the app was killed before the MP4 was finalised. */
  video: RunVideo | null;
}

type TrackEntry = RunTrack & { events: KeyEvent[] };

type JournalEntry =
  | { kind: 'header'; formatVersion: number; header: RunHeader }
  | ({ kind: 'track' } & TrackEntry)
  | { kind: 'video'; video: RunVideo };

/** Null for a line that a crash or a full disk cut short. */
function parseEntry(line: string): JournalEntry | null {
  try {
    return JSON.parse(line) as JournalEntry;
  } catch {
    return null;
  }
}

/** An append-only file of the drop in progress, one JSON entry a line. It outlives a killed app. */
export class RunJournal {
  private unwrittenText = '';
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly fileStore: FileStore,
    private readonly path: string,
  ) {}

  async begin(header: RunHeader): Promise<void> {
    const entry: JournalEntry = { kind: 'header', formatVersion: FORMAT_VERSION, header };
    this.unwrittenText = '';
    await this.fileStore.write(this.path, JSON.stringify(entry));
  }

  appendTrack({ observations, points, events, cameraPath }: TrackEntry): Promise<void> {
    return this.append({ kind: 'track', observations, points, events, cameraPath });
  }

  appendVideo(video: RunVideo): Promise<void> {
    return this.append({ kind: 'video', video });
  }

  /** Null when there is no journal of this format. */
  async read(): Promise<RecordedDrop | null> {
    await this.lastWrite;
    const text = ((await this.fileStore.readText(this.path)) ?? '') + this.unwrittenText;
    // An append that failed half-way is repeated whole, so its complete lines appear twice.
    const [first, ...entries] = [...new Set(text.split('\n'))].map(parseEntry);
    if (first?.kind !== 'header' || first.formatVersion !== FORMAT_VERSION) return null;

    const chunks = entries.filter((entry) => entry?.kind === 'track');
    return {
      header: first.header,
      track: {
        observations: chunks.flatMap((chunk) => chunk.observations),
        points: chunks.flatMap((chunk) => chunk.points),
        cameraPath: chunks.flatMap((chunk) => chunk.cameraPath),
      },
      events: chunks.flatMap((chunk) => chunk.events),
      video: entries.find((entry) => entry?.kind === 'video')?.video ?? null,
    };
  }

  async remove(): Promise<void> {
    await this.lastWrite;
    this.unwrittenText = '';
    await this.fileStore.remove(this.path);
  }

  /** Never rejects: text that cannot be written stays in memory, where `read` finds it. */
  private append(entry: JournalEntry): Promise<void> {
    this.unwrittenText += `\n${JSON.stringify(entry)}`;
    this.lastWrite = this.lastWrite.then(() => this.flush());
    return this.lastWrite;
  }

  private async flush(): Promise<void> {
    const text = this.unwrittenText;
    if (text === '') return;
    try {
      await this.fileStore.append(this.path, text);
      this.unwrittenText = this.unwrittenText.slice(text.length);
    } catch {
      // The next append retries.
    }
  }
}
