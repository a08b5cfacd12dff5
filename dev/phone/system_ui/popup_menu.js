import clamp from 'lodash/clamp';
import {useLayoutEffect, useRef} from 'react';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

/** Puts `element` below the anchor, as far as its parent has room. */
function positionMenu(element, {anchorRef, isAnchoredToRight}) {
  const anchor = anchorRef.current.getBoundingClientRect();
  const area = element.parentElement.getBoundingClientRect();
  const {offsetWidth: width, offsetHeight: height} = element;
  const left = isAnchoredToRight ? anchor.right - width : anchor.left;
  const top = anchor.bottom;
  element.style.left = `${clamp(left, area.left, area.right - width)}px`;
  element.style.top = `${clamp(top, area.top, area.bottom - height)}px`;
}

function MenuItem({action, onClick}) {
  const isChecked = action.state === 'on';
  return (
    <button
      role="menuitem"
      aria-current={isChecked}
      aria-haspopup={Boolean(action.subactions)}
      disabled={action.attributes?.disabled}
      style={{color: action.titleColor}}
      onClick={onClick}>
      {action.title}
      {isChecked && <CheckIcon size={18} strokeWidth={2} />}
      {action.subactions && <ChevronRightIcon size={16} strokeWidth={2} />}
    </button>
  );
}

export function PopupMenu({device, menu, isNightMode}) {
  const menuRef = useRef(null);
  useLayoutEffect(() => positionMenu(menuRef.current, menu), [menu]);

  function selectAction(event, {id, subactions}) {
    event.stopPropagation();
    if (subactions) {
      device.setState({menu: {...menu, actions: subactions}});
    } else {
      device.setState({menu: null});
      menu.onSelect(id);
    }
  }

  return (
    <div
      className={isNightMode ? 'menu-layer night' : 'menu-layer day'}
      onClick={() => device.setState({menu: null})}>
      <div className="menu-area">
        <div ref={menuRef} role="menu">
          {menu.actions.map(action => (
            <MenuItem
              key={action.id}
              action={action}
              onClick={event => selectAction(event, action)}
            />
          ))}
        </div>
      </div>
    </div>
  );
}
