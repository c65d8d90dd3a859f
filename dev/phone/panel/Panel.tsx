import type { DataControls } from '../dataControls';
import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { CrewSection } from './CrewSection';
import { PurchaseSection } from './PurchaseSection';
import { NotificationSection } from './NotificationSection';
import { HealthSection } from './HealthSection';
import { AccessibilitySection } from './AccessibilitySection';
import { WidgetSection } from './WidgetSection';
import { PushSection } from './PushSection';

/** Beside the phone where there is room, and folded into a small tab where there is not. */
export function Panel({ data }: { data: DataControls }) {
  return (
    <details open={document.body.clientWidth < window.innerWidth}>
      <summary>Dev panel</summary>
      <DataSection data={data} />
      <ClockSection />
      <CrewSection />
      <PurchaseSection />
      <NotificationSection />
      <HealthSection />
      <AccessibilitySection />
      <WidgetSection />
      <PushSection />
    </details>
  );
}
