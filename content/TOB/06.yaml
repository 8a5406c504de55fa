title: Grab the fish!
story: Tobias and the angel
intro: Tobias, his dog and his guide are on the road to Media. Evening comes, and they stop beside a great river.
talk: The fish that frightened Tobias turned out to be just what he needed. Has something scary ever turned out to be good for you?

speeches: |
  3 Grab the fish | raphael | calling out
  4 Cut the fish | raphael | calmly
  6 Brother Azarias | tobias | curious
  7 About the heart | raphael | explaining
  10 Brother, today | raphael | sharing a plan
  13 Brother Azarias | tobias | afraid
  15 Don’t you remember | raphael | reassuring him

scenes:
  - from: 1
    title: The fish in the Tigris
    event: true
    alt: A huge fish leaps out of the river at Tobias, while the angel calls out and the dog barks.
    picture: |
      void
      tigris-bank
      tigris-fish 66 flying left size:0.85 y:52 focus
      raphael 11 speaking happy y:80 size:0.9
      tobias 31 shielding afraid y:93
      dog 47 speaking y:98 size:0.9
  - from: 5
    title: Supper by the river
    event: true
    alt: Tobias and his guide sit by a campfire under the stars, roasting the fish, with a small jar beside them.
    picture: |
      river starry dusk
      campfire 50 y:93 size:0.8
      fish-on-spit 50 size:1.1 y:93 focus
      tobias 17 sitting happy
      raphael 83 left sitting happy
      perfume 30 y:99
  - from: 9
    title: News of Sarah
    event: true
    alt: On a mountain road the guide points toward a city, and a worried Tobias pictures Sarah.
    picture: |
      valley morning medium
      tobias 22 thinking worried
      raphael 62 middle pointing happy size:0.9
      dog 48 walking
      city 86 far
      dream 62 focus
      sarah-of-ecbatana in:dream happy

echoes: |
  3 Grab the fish
  8 he will be healed
  17 Don’t be afraid

questions: |
  100 | 2 | What leaped out of the river at Tobias? | A fish | A frog | A crocodile | A duck
  200 | 2 | Why did Tobias go down to the river? | To wash himself | To fill a jar | To find a boat | To water the camels
  300 | 1 | Beside which river did Tobias and the angel spend the night? | The Tigris | The Jordan | The Nile | The Euphrates
  400 | 4 | Which three things did the angel tell Tobias to keep from his catch? | The heart, the liver and the bile | The scales, the fins and the tail | The eyes, the teeth and the bones | The skin, the fat and the gills
  500 | 16 | What did the angel tell Tobias to use to make the smoke that would drive away the demon? | The ashes of incense | The twigs of a cedar | The flame of a lamp | The coals of an oven

quotations: |
  3 Grab the fish

puzzleWords: |
  1 Tigris | The river of the leaping fish
