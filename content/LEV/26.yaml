title: I will walk among you
story: Jubilee and promises
intro: God shows his people two roads, one if they listen and one if they will not. The second is frightening, but listen for what he promises at the very end of it.
talk: God says that even if his people wander far away, he will remember them. How do you know that you are still loved after you have done something wrong?
speeches: |
  1-13 You shall make for ... | god | lovingly
  14-26 But if you will ... | god | warning
  27-39 If you in spite ... | god | with sorrow
  40-45 If they confess ... | god | full of mercy
scenes:
  - from: 1
    title: Rain in its season
    alt: Children dance in gentle rain among fruit trees, sheaves and overflowing baskets.
    picture: |
      orchard morning rain
      girl 36 dancing size:1.2 focus
      boy 62 left dancing size:1.2
      sheaf 11 size:1.3
      basket 86 fruit size:1.6
      basket 50 grain y:99
      grain-heap 82 middle
      light 50 opening
  - from: 14
    title: A sky like iron
    alt: Under an iron-gray sky, hungry women line up on cracked ground at one small oven.
    picture: |
      plowed-field noon drought
      oven 82 size:1.1 focus
      metal-sky
      poor-woman 58 offering sad holding:dough
      woman 34 tired
      widow 12 sad
      crowd 40 back women sad
      fig-tree 86 back bare
  - from: 27
    title: Afraid of a leaf
    alt: People run from a single blowing leaf, past the ruins of an empty town.
    picture: |
      wilderness dusk wind
      driven-leaf 22 y:58 size:1.1 focus
      city 34 back ruined
      man 60 running afraid
      woman 85 running afraid
  - from: 40
    title: I will remember
    alt: A family kneels by a river in a far country as dawn light breaks through the clouds.
    picture: |
      river dawn cloudy
      light 60 opening
      ziggurat 20 far
      man 26 praying focus
      woman 52 kneeling amazed
      boy 76 pointing-up joyful
      bundle 8
notes: |
  22 | violent | Wild animals will bring great sorrow to the land, and the roads will be empty.
  29-30 | violent | There will be terrible hunger and death, and the idols will be torn down.
echoes: |
  6 peace in the land
  12 I will walk among you
  34 the land will rest
  42 I will remember the land
questions: |
  100 | 4 | What did God promise to send in their season, so that the land would give food? | Rains | Snows | Winds | Frosts
  200 | 12 | God promised, “I will walk among you, and will be your God, and you will be my” what? | People | Soldiers | Guests | Builders
  300 | 36 | God warned that those who would not listen would run from the sound of what? | A driven leaf | A buzzing fly | A barking dog | A dripping jar
  400 | 8 | God promised that five faithful Israelites would chase how many enemies? | A hundred | Fifty | A thousand | Ten thousand
  500 | 26 | In God’s warning about hunger, how many women would bake their bread in one oven? | Ten | Three | Seven | Twelve
quotations: |
  13 I have broken the bars ... walk upright
puzzleWords: |
  42 Jacob | God remembers his covenant with this son of Isaac
  42 Abraham | God remembers his covenant with this father of Isaac
