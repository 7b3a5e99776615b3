/** Fails a run of all the API tests in which some operation never succeeded. */
export default class OperationsReporter {
  async onTestRunEnd(modules, _errors, outcome) {
    const files = modules.filter(({ project }) => project.name === 'api');
    if (outcome !== 'passed' || files.length === 0) return;
    const [{ project }] = files;
    const { testFiles } = await project.globTestFiles();
    if (files.length < testFiles.length || project.globalConfig.testNamePattern) return;

    const results = files.flatMap((file) => file.meta().operations ?? []);
    const untested = new Set(results.map(([name]) => name));
    for (const [name, hasSucceeded] of results) if (hasSucceeded) untested.delete(name);
    if (untested.size === 0) return;
    console.error(`No test makes these operations succeed:\n${[...untested].join('\n')}`);
    process.exitCode = 1;
  }
}
