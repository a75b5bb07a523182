import { createFormat } from '../../../src/i18n/createFormat';
import type { Widgets, WidgetSnapshot } from '../../../src/services/widgets/Widgets';

export class MemoryWidgets implements Widgets {
  /** Every snapshot that was written, oldest first. */
  readonly written: WidgetSnapshot[] = [];

  formatFor() {
    return createFormat('en', '.');
  }

  async show(snapshot: WidgetSnapshot) {
    this.written.push(snapshot);
  }
}
