/** Sums over squares of a grid in constant time. */
export class SummedAreaTable {
  private sums = new Float32Array(0);
  private columnCount = 0;
  private rowCount = 0;

  /** Indexes the first `columnCount` × `rowCount` values, in row order. */
  build(values: Float32Array, columnCount: number, rowCount: number): void {
    const stride = columnCount + 1;
    if (this.sums.length < stride * (rowCount + 1)) this.sums = new Float32Array(stride * (rowCount + 1));
    this.columnCount = columnCount;
    this.rowCount = rowCount;
    const sums = this.sums.fill(0, 0, stride);
    for (let rowIndex = 0, valueIndex = 0, sumIndex = stride; rowIndex < rowCount; rowIndex++) {
      sums[sumIndex++] = 0;
      for (let rowSum = 0, rowEnd = valueIndex + columnCount; valueIndex < rowEnd; valueIndex++, sumIndex++) {
        rowSum += values[valueIndex];
        sums[sumIndex] = sums[sumIndex - stride] + rowSum;
      }
    }
  }

  /** The sum over the cells within `radius` of a cell on both axes. Cells outside the grid count as 0. */
  getSquareSum(columnIndex: number, rowIndex: number, radius: number): number {
    const { sums, columnCount, rowCount } = this;
    const left = columnIndex > radius ? columnIndex - radius : 0;
    const right = columnIndex + radius < columnCount ? columnIndex + radius + 1 : columnCount;
    const top = (rowIndex > radius ? rowIndex - radius : 0) * (columnCount + 1);
    const bottom = (rowIndex + radius < rowCount ? rowIndex + radius + 1 : rowCount) * (columnCount + 1);
    return sums[bottom + right] - sums[bottom + left] - sums[top + right] + sums[top + left];
  }
}
