import { join } from 'node:path';
import type { FullResult, Reporter, TestCase, TestResult } from '@playwright/test/reporter';
import { REPOSITORY_ROOT } from '@sivitas/dev/paths';
import ts from 'typescript';
import { loadShots } from './shot';

const ROUTE_TYPES_PATH = join(REPOSITORY_ROOT, 'mobile/src/core/routes/index.ts');

/** Reads the route names from the navigators' types, because Node cannot load the screens. */
function listRouteNames(): string[] {
  const program = ts.createProgram([ROUTE_TYPES_PATH], {
    moduleResolution: ts.ModuleResolutionKind.Bundler,
  });
  const checker = program.getTypeChecker();
  const names = Array.from(program.getSourceFile(ROUTE_TYPES_PATH)?.statements ?? [])
    .filter(ts.isTypeAliasDeclaration)
    .filter(({ name }) => name.text === 'Routes' || name.text === 'TabRoutes')
    .flatMap(declaration => checker.getTypeAtLocation(declaration).getProperties())
    .map(property => property.name);
  if (names.length === 0) throw new Error(`${ROUTE_TYPES_PATH} declares no Routes type`);
  // Tabs is a navigator, and SignIn belongs to the signed-out navigator.
  return ['SignIn', ...names.filter(name => name !== 'Tabs')];
}

/** Fails a run of all shots in which a navigator route was not pictured. */
export default class RouteCoverageReporter implements Reporter {
  private readonly picturedRoutes = new Set<string | undefined>();
  private shotCount = 0;

  onTestEnd(_test: TestCase, { annotations }: TestResult): void {
    this.shotCount++;
    this.picturedRoutes.add(annotations.find(({ type }) => type === 'route')?.description);
  }

  async onEnd({ status }: FullResult): Promise<Pick<FullResult, 'status'>> {
    if (this.shotCount < (await loadShots()).length) return { status };
    const missingRoutes = listRouteNames().filter(name => !this.picturedRoutes.has(name));
    if (missingRoutes.length === 0) return { status };
    console.error(`These routes have no shot: ${missingRoutes.join(', ')}`);
    return { status: 'failed' };
  }
}
