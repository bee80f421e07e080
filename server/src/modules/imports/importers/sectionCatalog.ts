import { termSchema, type Section, type Term } from '@sivitas/contract';
import { selectAllTerms } from '../../terms/repository';
import type { ImportRow } from '../table/importRow';
import type { ImportContext, ImportRun } from './importer';
import { selectAllSections } from './sectionRepository';

export function getSectionKey(termId: string, courseCode: string, sectionName: string): string {
  return [termId, courseCode, sectionName].join('\n').toLowerCase();
}

export function getSectionLabel({
  courseCode,
  name,
}: Pick<Section, 'courseCode' | 'name'>): string {
  return `${courseCode} ${name}`;
}

export function findTermByNameOrId(terms: Term[], nameOrId: string): Term | undefined {
  const text = nameOrId.toLowerCase();
  return terms.find(({ id, name }) => name.toLowerCase() === text || id === text);
}

/** The stored sections of the terms that a file names. Each term is loaded once. */
export class SectionCatalog {
  readonly sectionByKey = new Map<string, Section>();
  readonly sectionById = new Map<string, Section>();
  private readonly loadedTermIds = new Set<string>();

  private constructor(
    private readonly context: ImportContext,
    private readonly terms: Term[],
    private readonly defaultTerm: Term,
  ) {}

  /** Reports an error and returns undefined when the institution has no term. */
  static async open({ context, options, report }: ImportRun): Promise<SectionCatalog | undefined> {
    const terms = await selectAllTerms(context);
    const defaultTerm = terms.find(term =>
      options.termId ? term.id === options.termId : term.isActive,
    );
    if (!defaultTerm) report.addError({ code: 'no_term' });
    return defaultTerm && new SectionCatalog(context, terms, defaultTerm);
  }

  /** Returns the id of the row's term, having loaded its sections. Reports an unknown term. */
  async loadRowTerm<Field extends string>(
    row: ImportRow<Field | 'term'>,
  ): Promise<string | undefined> {
    const name = row.readText('term', termSchema.shape.name);
    const term = name ? findTermByNameOrId(this.terms, name) : this.defaultTerm;
    if (!term) row.addError('term', 'unknown_term');
    else if (!this.loadedTermIds.has(term.id)) await this.loadSections(term.id);
    return term?.id;
  }

  private async loadSections(termId: string): Promise<void> {
    this.loadedTermIds.add(termId);
    for (const section of await selectAllSections(this.context, termId)) {
      this.sectionByKey.set(getSectionKey(termId, section.courseCode, section.name), section);
      this.sectionById.set(section.id, section);
    }
  }
}
