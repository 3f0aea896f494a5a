import { getSheetGeometry, type Label } from '@/domain/layout/labelSheet';

import { buildLabelHtml } from './buildLabelHtml';

const GEOMETRY = getSheetGeometry({ paper: 'a4', size: 'small' });

function buildLabels(labelCount: number): Label[] {
  return Array.from({ length: labelCount }, (_, index) => ({
    code: `A-${index}`,
    payload: `${index}`,
  }));
}

describe('buildLabelHtml', () => {
  it.each([
    [24, [24]],
    [25, [24, 1]],
    [200, [24, 24, 24, 24, 24, 24, 24, 24, 8]],
  ])('paginates %i labels', async (labelCount, expected) => {
    const html = await buildLabelHtml(buildLabels(labelCount), GEOMETRY);

    const pages = html.split('<div class="page">').slice(1);
    expect(pages.map((page) => page.match(/<text /g)?.length)).toEqual(expected);
  });

  it('escapes markup in a box code', async () => {
    const html = await buildLabelHtml([{ code: '<b>A&B-001', payload: '1' }], GEOMETRY);

    expect(html).toContain('>&#60;b&#62;A&#38;B-001</text>');
  });

  it('reports progress after each line of labels', async () => {
    const onProgress = jest.fn(async (_doneCount: number) => undefined);

    await buildLabelHtml(buildLabels(9), GEOMETRY, onProgress);

    expect(onProgress.mock.calls).toEqual([[4], [8]]);
  });
});
