title: I see my son!
story: Tobias comes home
intro: Tobias is nearly home, with a wife, the silver and one last piece of the fish. His mother is still watching the road.
talk: The first thing that Tobit saw was his son’s face. What did you see today that you want to thank God for?

speeches: |
  2 Don’t you know | raphael | urging him on
  6 Behold, your son | anna | shouting for joy
  7 I know, Tobias | raphael | sure of it
  9 I have seen | anna | with happy tears
  11 Cheer up | tobias | gently
  14 Blessed are you | tobit | weeping for joy
  17 Welcome, daughter | tobit | with open arms

scenes:
  - from: 1
    title: Anna sees them coming
    event: true
    alt: Anna runs down the road toward Tobias, who runs to her with the guide and the dog behind him.
    picture: |
      road afternoon medium
      anna 80 left running joyful focus
      tobias 44 running joyful
      raphael 16 middle walking happy holding:staff
      dog 22 walking speaking
  - from: 10
    title: Tobit’s eyes are opened
    event: true
    alt: Tobias holds out the little jar of medicine, and rings of light and color burst around Tobit’s wide-open eyes.
    picture: |
      street portrait
      returning-sight
      tobit 68 left praising happy focus
      tobias 17 offering joyful holding:perfume size:0.9
  - from: 16
    title: Welcome, daughter!
    event: true
    alt: At the gate of Nineveh, Tobit joyfully greets Sarah and her camel, while the townspeople marvel.
    picture: |
      assyrian-city noon
      camel 15 middle loaded size:0.7
      crowd 88 middle left amazed few size:0.8
      sarah-of-ecbatana 40 walking happy y:96 size:1.05
      tobit 68 left welcoming happy y:96 size:1.1 focus
      flower-garlands

echoes: |
  6 your son is coming
  11 Cheer up, my father
  17 Welcome, daughter

questions: |
  100 | 13-15 | What could Tobit do again after Tobias came home? | See | Hear | Walk | Speak
  200 | 5-6 | Who was the first to notice Tobias coming home? | Anna | Nasbas | Achiacharus | A neighbor
  300 | 11 | What did Tobias use to heal his father? | Fish bile | Olive oil | River mud | Wild honey
  400 | 16 | Where did Tobit go to meet his new daughter-in-law? | The gate of Nineveh | The bank of the Tigris | The marketplace | The king’s court
  500 | 18 | How many days was Tobias’ wedding feast kept in Nineveh? | Seven | Fourteen | Three | Ten

quotations: |
  11 Cheer up ...
  6 Behold, your son ...

puzzleWords: |
  16 Tobit | He got his sight back
