type Side = 'top' | 'right' | 'bottom' | 'left';
type Box = Record<Side, number>;

interface Fiber {
  memoizedProps: { onClick?: unknown; onPress?: unknown; accessible?: boolean; hitSlop?: number | Partial<Box> } | null;
  return: Fiber | null;
  alternate?: Fiber | null;
  stateNode: unknown;
}

/**
 * Describes each rendered control that lacks a role or a name, lies inside another control, or has a touch target
 * under `minTargetSize` on either axis. It runs in the page, so it refers to nothing outside its body.
 *
 * - A control is an input, or an element with a press handler or a control's role.
 * - `hitSlop` counts only as far as it would receive touches on a phone.
 * - A control inside an element with the same `onPress`, such as a message's time in its bubble, has that target.
 * - A link inside a line of text is exempt from the size, as in WCAG 2.5.5.
 * - An `accessible={false}` element is skipped: it is a shortcut for another control, such as a sheet's backdrop.
 */
export function findControlDefects(minTargetSize: number): string[] {
  const ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'searchbox', 'slider', 'switch', 'tab'];
  const ROLE_SELECTOR = ['input', 'textarea', ...ROLES.map((role) => `[role="${role}"]`)].join();
  const ROUNDING_TOLERANCE = 0.1;

  const getFiber = (element: Element) =>
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1] as Fiber | undefined;

  // react-native-web drops some props, so they are read from the components that rendered the element.
  // React keeps two fibers per component, and the element can refer to either.
  const listOwnerProps = <Name extends 'accessible' | 'hitSlop' | 'onPress'>(element: Element, name: Name) => {
    for (let owner = getFiber(element)?.return; owner && !owner.stateNode; owner = owner.return) {
      const values = [owner, owner.alternate].map((fiber) => fiber?.memoizedProps?.[name]);
      if (values[0] !== undefined) return values.filter((value) => value !== undefined);
    }
    return [];
  };

  const isControl = (element: Element) =>
    (element.matches(ROLE_SELECTOR) || Boolean(getFiber(element)?.memoizedProps?.onClick)) &&
    !listOwnerProps(element, 'accessible').includes(false);

  const getName = (node: Node): string => {
    if (!(node instanceof Element)) return node.textContent ?? '';
    if (node.ariaHidden === 'true') return '';
    if (node.ariaLabel) return node.ariaLabel;
    return node.matches('textarea') ? '' : Array.from(node.childNodes, getName).join(' ').trim();
  };

  const getSlopBox = (element: Element): Box => {
    const [hitSlop] = listOwnerProps(element, 'hitSlop');
    const getSlop = (side: Side) => (typeof hitSlop === 'number' ? hitSlop : (hitSlop?.[side] ?? 0));
    const { top, right, bottom, left } = element.getBoundingClientRect();
    return {
      top: top - getSlop('top'),
      right: right + getSlop('right'),
      bottom: bottom + getSlop('bottom'),
      left: left - getSlop('left'),
    };
  };

  const findClippingAncestor = ({ parentElement: parent }: Element): Element =>
    parent && getComputedStyle(parent).overflow === 'visible' && !parent.matches('[role="dialog"]')
      ? findClippingAncestor(parent)
      : (parent ?? document.body);

  // React Native removes views that only lay out their children, so those take no touches.
  const isDrawn = (element: Element) => {
    const { backgroundColor, pointerEvents } = getComputedStyle(element);
    return pointerEvents !== 'none' && (backgroundColor !== 'rgba(0, 0, 0, 0)' || element.matches('[dir], svg, img'));
  };

  /** Lists what takes a touch before the slop of `control` does: other controls, and views that are drawn later. */
  const listObstacles = (control: Element, container: Element): Box[] =>
    Array.from(container.querySelectorAll('*'))
      .filter((element) => !element.contains(control) && !control.contains(element))
      .flatMap((element) => {
        const isLater = Boolean(control.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_FOLLOWING);
        if (!isControl(element) && !(isLater && isDrawn(element))) return [];
        if (findClippingAncestor(element) !== container) return [];
        return isLater ? getSlopBox(element) : element.getBoundingClientRect();
      });

  /** Measures the target along the two axes through the center of `control`. */
  const measureTarget = (control: Element): { width: number; height: number } => {
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) >= minTargetSize) return box;

    const container = findClippingAncestor(control);
    const { x, y } = container.getBoundingClientRect();
    const [contentLeft, contentTop] = [x - container.scrollLeft, y - container.scrollTop];
    const [centerX, centerY] = [box.x + box.width / 2, box.y + box.height / 2];
    const obstacles = listObstacles(control, container);
    const row = obstacles.filter(({ top, bottom }) => top < centerY && bottom > centerY);
    const column = obstacles.filter(({ left, right }) => left < centerX && right > centerX);
    const slopBox = getSlopBox(control);
    const getStart = (edges: number[], center: number) => Math.max(...edges.filter((edge) => edge < center));
    const getEnd = (edges: number[], center: number) => Math.min(...edges.filter((edge) => edge > center));
    // The content of an inverted list is mirrored, so its scroll offset does not locate its edges.
    const isInverted = new DOMMatrix(getComputedStyle(container).transform).d < 0;
    const [minY, maxY] = isInverted ? [-Infinity, Infinity] : [contentTop, contentTop + container.scrollHeight];
    return {
      width:
        getEnd([slopBox.right, contentLeft + container.scrollWidth, ...row.map(({ left }) => left)], centerX) -
        getStart([slopBox.left, contentLeft, ...row.map(({ right }) => right)], centerX),
      height:
        getEnd([slopBox.bottom, maxY, ...column.map(({ top }) => top)], centerY) -
        getStart([slopBox.top, minY, ...column.map(({ bottom }) => bottom)], centerY),
    };
  };

  const findPressArea = (control: Element): Element => {
    const handlers = listOwnerProps(control, 'onPress');
    for (let ancestor = control.parentElement; ancestor; ancestor = ancestor.parentElement) {
      if (!getFiber(ancestor)?.memoizedProps?.onClick) continue;
      if (listOwnerProps(ancestor, 'onPress').some((handler) => handlers.includes(handler))) return ancestor;
    }
    return control;
  };

  const controls = Array.from(document.body.querySelectorAll('*')).filter(
    (element) => isControl(element) && element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
  return controls.flatMap((control) => {
    const name = getName(control);
    const { width, height } = measureTarget(findPressArea(control));
    const isInline = getComputedStyle(control).display === 'inline';
    const isTooSmall = !isInline && Math.min(width, height) < minTargetSize - ROUNDING_TOLERANCE;
    return [
      !control.matches(ROLE_SELECTOR) && 'has no role',
      name === '' && 'has no name',
      // VoiceOver reads a control as one element, and cannot reach those inside it.
      controls.some((other) => other !== control && other.contains(control)) && 'is inside another control',
      isTooSmall && `has a target of ${width.toFixed(1)} by ${height.toFixed(1)} pt`,
    ]
      .filter((defect) => defect !== false)
      .map((defect) => `${control.role ?? control.localName} "${name}" ${defect}`);
  });
}
