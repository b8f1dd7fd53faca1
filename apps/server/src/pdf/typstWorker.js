// A child process loads its file without the parent's TypeScript loader, so this is checked JavaScript.
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';

const [workspace, ...fontPaths] = process.argv.slice(2);
const compiler = NodeCompiler.create({ workspace, fontArgs: [{ fontPaths }] });

/**
 * @param {import('./typstProcess').TypstTask} task
 * @returns {import('./typstProcess').TypstReply}
 */
function compilePdf({ templateName, inputJson, files }) {
  for (const [fileName, bytes] of Object.entries(files)) {
    compiler.mapShadow(`${workspace}/${fileName}`, bytes);
  }
  const mainFilePath = `${workspace}/${templateName}.typ`;
  const compilation = compiler.compile({ mainFilePath, inputs: { json: inputJson } });
  const document = compilation.result;
  if (document) return { pdf: compiler.pdf(document, { pdfTags: false }) };
  return { errorMessage: JSON.stringify(compilation.takeError()?.shortDiagnostics) };
}

process.on('message', (/** @type {import('./typstProcess').TypstTask} */ task) => {
  process.send?.(compilePdf(task), () => {
    compiler.resetShadow();
    compiler.evictCache(0);
  });
});
