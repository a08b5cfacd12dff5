import PlayIcon from 'react-native-heroicons/solid/PlayIcon';

const COUPON_CODE = 'LEMON-4821';

/** The sample app that notes float over. */
export function RecipeApp({device, state}) {
  return (
    <article className="app recipe-app">
      <div className="video" role="img" aria-label="Recipe video">
        <PlayIcon size={28} />
      </div>
      <h1>Lemon ricotta pancakes</h1>
      <p>
        Whisk the eggs with the ricotta and milk until smooth. Fold in the
        flour, sugar and lemon zest, then rest the batter for ten minutes.
      </p>
      <p>
        Melt a little butter in a pan over medium heat. Cook small ladlefuls
        until bubbles show, flip once, and give them another minute.
      </p>
      <aside>
        <span>
          10 % off the ingredients
          <code>{COUPON_CODE}</code>
        </span>
        <button
          className="text-button"
          onClick={() => device.setState({clipboardText: COUPON_CODE})}>
          {state.clipboardText === COUPON_CODE ? 'Copied' : 'Copy code'}
        </button>
      </aside>
      <p>
        Keep the pancakes warm in a low oven while you cook the rest. Serve with
        maple syrup, berries and a squeeze of lemon.
      </p>
    </article>
  );
}
