import type { Template } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { showWarning } from '../../../components/notifications';
import { saveFile } from '../../../hooks/useDownload';
import { useI18n } from '../../../hooks/useI18n';

/** Saves a template as a workbook. The spreadsheet library is loaded at the first export. */
export function useTemplateExport() {
  const i18n = useI18n();
  return useMutation({
    mutationFn: async (template: Template) => {
      const [{ buildTemplateRows }, { writeWorkbook }] = await Promise.all([
        import('@tallywalk/core/importing'),
        import('@tallywalk/core/importing/files'),
      ]);
      saveFile(
        new File([writeWorkbook(buildTemplateRows(i18n, template))], `${template.name}.xlsx`),
      );
    },
    onError: () => showWarning(i18n.t('console.templateImport.exportFailed')),
  });
}
