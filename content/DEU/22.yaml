title: The lost ox and the bird’s nest
story: Laws for good neighbors
intro: Is it “finders keepers” in God’s land? Moses shows that God cares about stray sheep, fallen donkeys and even a mother bird.
talk: Moses says not to hide when someone needs help. When is it tempting to pretend you did not see, and what could you do instead?
speeches: |
  1-5 You shall not see ... | moses | like a good neighbor
  6-7 If you come across ... | moses | gently
  8-12 When you build ... | moses | sensibly
  13-21 If any man takes ... | moses | gravely
  22-30 If a man is found ... | moses | sternly
scenes:
  - from: 1
    title: Help him lift it up
    alt: Two neighbors help a fallen donkey while a girl leads a stray ox home.
    picture: |
      road noon
      donkey 48 loaded kneeling y:96 focus
      man 15 wrestling worried
      man 86 left gleaning calm
      ox 42 back walking y:66 size:0.8
      girl 56 back walking happy y:66
  - from: 6
    title: Let the mother bird go
    alt: Two children peek at a nest of eggs as the mother bird flies free.
    picture: |
      orchard morning close
      bush 50 size:0.9
      nest on:bush size:2.2 focus
      sparrow 56 y:28 size:2
      girl 15 thinking amazed
      boy 85 left waving joyful
  - from: 8
    title: A railing on the roof
    alt: A builder hammers a railing around his flat roof, where a child stands safely.
    picture: |
      pasture morning wide
      house 50 railing size:1.15 y:100 focus
      man 32 middle y:55 striking happy holding:hammer size:1.5
      girl 62 middle y:55 waving joyful size:2
      ladder 90 size:1.1 y:99
  - from: 13
    title: A daughter’s good name
    alt: A father and mother stand up for their daughter before the elders at the gate.
    picture: |
      city-gate morning cloudy
      man 42 speaking stern
      bride 25 worried focus
      woman 9 old embracing calm
      elder 72 left seated
      elder 90 left thinking
  - from: 22
    title: She has done no wrong
    alt: At the edge of a field, a mother comforts a young woman while an elder stands guard.
    picture: |
      field sunset
      woman 38 youth weeping size:1.1 focus
      woman 56 old left embracing peaceful size:1.1
      elder 86 stern holding:staff
      light-beam 44
      sheaf 12
notes: |
  13-21 | sexual | Moses tells how the elders must judge when a husband accuses his new wife.
  22-30 | sexual | Moses gives laws that guard marriage, and says that a woman who is attacked has done no wrong.
echoes: |
  4 lift them up again
  6 a bird’s nest
  8 build a new house
questions: |
  100 | 1 | What did Moses say to do with your brother’s ox or sheep that has gone astray? | Bring it back to him | Keep it for yourself | Chase it away | Sell it in town
  200 | 7 | What must someone do who finds a mother bird sitting on her nest? | Let the hen go | Put her in a cage | Clip her wings | Take her to the priest
  300 | 8 | What had to be built around the roof of a new house? | A railing | A gutter | A garden | A canopy
  400 | 10 | Which two animals were not to plow together? | An ox and a donkey | A horse and a mule | A camel and a goat | A bull and a cow
  500 | 12 | What were the Israelites to put on the four corners of a cloak? | Fringes | Bells | Clasps | Pomegranates
