import { HomeView } from './HomeView';

/** Its rows are Home's, with marks. */
export class SearchView extends HomeView {
  readonly query = this.field('Search notes');
  readonly marks = this.rows.getByTestId('match');
  readonly count = this.page.getByTestId('result-count');

  async open(query = '') {
    await this.press('Search notes');
    await this.query.pressSequentially(query);
  }
}
