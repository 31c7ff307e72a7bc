export class Rows extends Map {
  where(matches) {
    return [...this.values()].filter(matches);
  }

  deleteWhere(matches) {
    for (const [key, row] of this) if (matches(row)) this.delete(key);
  }
}
