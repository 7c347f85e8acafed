import { NativeSelect } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useAll } from '../../api/hooks.js';
import { requiredChoice } from '../../utils/validation.js';
import { siteOptions } from './siteOptions.js';

/**
 * A form's `siteId`: its validator, and `draw(form)`. It is left out only once
 * the tenant is known to have one site, since the server defaults to the first.
 */
export const useSiteField = () => {
  const { t } = useTranslation();
  const { data: sites = [], error, isPending } = useAll('/sites');
  const isAsked = sites.length !== 1;
  const blank = {
    value: '',
    label: isPending ? t('loading') : '',
    disabled: true,
  };

  return {
    validate: value => (isAsked ? requiredChoice(value) : null),
    draw: form =>
      (isPending ? form.errors.siteId : isAsked) && (
        <NativeSelect
          label={t('place.site')}
          data={[blank, ...siteOptions(sites)]}
          {...form.getInputProps('siteId')}
          {...(error && { error: error.message })}
        />
      ),
  };
};
