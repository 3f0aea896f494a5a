import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { BUILD_DIRECTORY } from '@/dev/backend/paths';
import type { StackParams, TabParams } from '@/types/navigation';

import { pressButton } from '../../e2e/support/controls';
import { reportFontScale, scaleText, waitForStableDom } from './pageScripts';
import { DEFAULT_VARIANT, VARIANTS, type Variant, type VariantName } from './variants';

export const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

type RouteName = Exclude<keyof StackParams, 'Tabs'> | keyof TabParams;

/** Saves `<variant>/<route>-<state>.png` for each variant, and audits its accessibility. */
export class Recorder {
  private routeName: RouteName = 'Boxes';

  constructor(
    private readonly page: Page,
    private readonly variantNames: VariantName[],
  ) {}

  async openTab(name: keyof TabParams) {
    await this.resetRoutes([{ name: 'Tabs', params: { screen: name } }]);
    this.setRoute(name);
  }

  async openScreen<Name extends RouteName & keyof StackParams>(
    name: Name,
    params?: StackParams[Name],
  ) {
    await this.resetRoutes([
      { name: 'Tabs', params: { screen: 'Settings' } },
      { name, params },
    ]);
    this.setRoute(name);
  }

  /** Names the route that the test reached by pressing a control. */
  setRoute(name: RouteName) {
    this.routeName = name;
  }

  /** Waits for every skeleton to go, unless `state` ends with "loading". */
  async capture(state: string) {
    await this.page.evaluate(waitForStableDom);
    const skeleton = this.page.getByRole('progressbar', { name: 'Loading' }).first();
    await expect(skeleton).toBeVisible({ visible: state.endsWith('loading') });

    for (const variantName of this.variantNames) {
      const fileName = path.join(variantName, `${this.routeName}-${state}.png`);
      await this.applyVariant(VARIANTS[variantName]);
      await this.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      if (VARIANTS[variantName].isAudited) {
        expect.soft(await this.listViolations(), `axe violations in ${fileName}`).toEqual([]);
      }
    }
    await this.applyVariant(DEFAULT_VARIANT);
  }

  /** Presses the button that opens a sheet, captures the sheet and closes it. */
  async captureSheet(state: string, buttonName: string | RegExp) {
    await this.page.getByRole('button', { name: buttonName, exact: true }).first().click();
    await this.page.getByRole('dialog').waitFor();
    await this.capture(`${state}-sheet`);
    await pressButton(this.page, 'Close');
  }

  private async resetRoutes(routes: { name: keyof StackParams; params?: object }[]) {
    await this.page.waitForFunction(() => window.brackishNavigation?.isReady());
    await this.page.evaluate((state) => window.brackishNavigation!.resetRoot(state), { routes });
  }

  private async applyVariant({ viewport, colorScheme, fontScale }: Variant) {
    await this.page.setViewportSize(viewport);
    await this.page.emulateMedia({ colorScheme });
    await this.page.evaluate(waitForStableDom);
    await this.page.evaluate(reportFontScale, fontScale);
    await this.page.evaluate(scaleText, fontScale);
    if (fontScale === 1) return;
    // The new layout can mount more text.
    await this.page.evaluate(waitForStableDom);
    await this.page.evaluate(scaleText, fontScale);
    await this.page.evaluate(waitForStableDom);
  }

  private async listViolations(): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ resultTypes: ['violations'] })
      .withTags(WCAG_TAGS)
      // The default mode opens a second page to merge the results of frames; the app has none.
      .setLegacyMode()
      .analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} in ${html}`),
    );
  }
}
