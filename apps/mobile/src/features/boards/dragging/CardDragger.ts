import type { CardMove, ShownCard } from '@office/core/boards';
import type { ScrollView } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import type { Point } from '@/components/drag';

import {
  cardAt,
  cardBelow,
  columnIndexAt,
  edgeSpeed,
  leftOfColumn,
  type ColumnList,
} from './geometry';

/** A card that is lifted near an edge scrolls nothing until it has moved this far. */
const SLACK = 12;
const LONGEST_FRAME_MS = 50;

/** A card in the air. */
export interface Lifted {
  card: ShownCard;
  height: number;
  /** Where it lay, in the board's view. */
  corner: Point;
  /** What dropping it now would do. */
  move: CardMove;
}

/** The board as it is drawn now. */
interface Stage {
  scroller: ScrollView | null;
  width: number;
  columnWidth: number;
  columnIds: string[];
  onMove: (move: CardMove) => void;
}

interface Flight {
  lifted: Lifted;
  /** The move that would change nothing. */
  home: CardMove;
  /** Where the pointer went down, in the board's view. */
  grabbedAt: Point;
  frame: number;
  frameTime?: number;
}

function isSamePlace(one: CardMove, other: CardMove): boolean {
  return one.columnId === other.columnId && one.beforeTaskId === other.beforeTaskId;
}

/**
 * Follows a lifted card frame by frame, outside React, and reports only when its landing place
 * changes. It reads the lists as they are drawn, so a colleague's change never spoils a drag.
 */
export class CardDragger {
  readonly travel = makeMutable<Point>({ x: 0, y: 0 });
  private readonly columns = new Map<string, ColumnList>();
  private stage?: Stage;
  private flight?: Flight;
  private scrolled = 0;

  constructor(private readonly onChange: (lifted: Lifted | undefined) => void) {}

  setStage(stage: Stage): void {
    this.stage = stage;
  }

  setScrolled(offset: number): void {
    this.scrolled = offset;
  }

  setColumn(id: string, column: ColumnList): void {
    this.columns.set(id, column);
  }

  lift(columnId: string, at: Point): boolean {
    const column = this.columns.get(columnId);
    const grabbed = column && cardAt(column.list, at);
    if (!this.stage || !grabbed || this.flight) return false;

    const { card, top, height } = grabbed;
    const { columnIds, columnWidth } = this.stage;
    const left = leftOfColumn(columnIds.indexOf(columnId), columnWidth) - this.scrolled;
    const home = { id: card.id, columnId, beforeTaskId: cardBelow(column.list, at.y, card.id) };
    const lifted = { card, height, corner: { x: left, y: column.top + top }, move: home };
    const grabbedAt = { x: left + at.x, y: column.top + at.y };
    this.flight = { lifted, home, grabbedAt, frame: requestAnimationFrame(this.onFrame) };
    this.onChange(lifted);
    return true;
  }

  release(dropped: boolean): void {
    const { flight, stage } = this;
    if (!flight || !stage) return;
    const move = this.aim(flight, stage);
    cancelAnimationFrame(flight.frame);
    this.flight = undefined;
    if (dropped && !isSamePlace(move, flight.home)) stage.onMove(move);
    this.onChange(undefined);
  }

  private readonly onFrame = (time: number): void => {
    const { flight, stage } = this;
    if (!flight || !stage) return;
    const move = this.aim(flight, stage);
    if (!isSamePlace(move, flight.lifted.move)) {
      flight.lifted = { ...flight.lifted, move };
      this.onChange(flight.lifted);
    }
    this.scrollAtEdges(
      flight,
      stage,
      Math.min(time - (flight.frameTime ?? time), LONGEST_FRAME_MS),
    );
    flight.frameTime = time;
    flight.frame = requestAnimationFrame(this.onFrame);
  };

  private pointer({ grabbedAt }: Flight): Point {
    const { x, y } = this.travel.get();
    return { x: grabbedAt.x + x, y: grabbedAt.y + y };
  }

  private aim(flight: Flight, { columnIds, columnWidth }: Stage): CardMove {
    const { x, y } = this.pointer(flight);
    const { id } = flight.home;
    const columnId = columnIds[columnIndexAt(x + this.scrolled, columnWidth, columnIds.length)];
    const column = columnId && this.columns.get(columnId);
    return column
      ? { id, columnId, beforeTaskId: cardBelow(column.list, y - column.top, id) }
      : flight.lifted.move;
  }

  private scrollAtEdges(flight: Flight, { scroller, width }: Stage, elapsed: number): void {
    const { x, y } = this.pointer(flight);
    const column = this.columns.get(flight.lifted.move.columnId);
    if (!column || Math.hypot(x - flight.grabbedAt.x, y - flight.grabbedAt.y) < SLACK) return;

    const { list, top } = column;
    const sideways = elapsed * edgeSpeed(x, width);
    const down = elapsed * edgeSpeed(y - top, list.getWindowSize().height);
    if (sideways) scroller?.scrollTo({ x: this.scrolled + sideways, animated: false });
    if (down) {
      list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + down, animated: false });
    }
  }
}
