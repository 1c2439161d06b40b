import type {SearchTextResponse} from '@/api/generated';
import {CATEGORIES} from '@/domain/categories';
import {categories as de} from '@/i18n/de/categories';
import {categories as en} from '@/i18n/en/categories';
import {categories as fr} from '@/i18n/fr/categories';
import {categories as nl} from '@/i18n/nl/categories';

import {expect, test} from './support';

for (const [language, labels] of Object.entries({nl, fr, de, en})) {
  test(`each ${language} category label finds its category`, async ({
    request,
  }) => {
    for (const {id, key} of CATEGORIES) {
      const response = await request.get('/api/search', {
        params: {q: labels[key]},
        failOnStatusCode: true,
      });
      const {items}: SearchTextResponse = await response.json();
      const categoryIds = items.map(({place}) => place?.categoryId);

      expect.soft(categoryIds, labels[key]).toContain(id);
    }
  });
}
