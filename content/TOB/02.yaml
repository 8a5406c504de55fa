title: The sparrows in the wall
story: Tobit’s troubles
intro: After hiding from an angry king, Tobit is home again with his wife and son, and a holiday dinner is on the table.
talk: Tobit did not believe Anna, though she was telling the truth. What can we do after we have blamed someone wrongly?

storyteller: |
  1-14 | tobit

speeches: |
  2 Go and bring | tobit | generously
  3 Father, one | tobias | shaken
  6 Your feasts ... | tobit | remembering sadly
  8 He is no longer | neighbors-of-tobit | mocking
  13 Where did this | tobit | suspiciously
  14 It has been | anna | explaining
  14 Where are your | anna | hurt

notes: |
  3 | violent | Tobias comes back with sad news: one of their people has been killed, and no one has buried him.

scenes:
  - from: 1
    title: A dinner left untasted
    event: true
    alt: Beside a table full of holiday food, Tobit points Tobias to the door to find a poor guest.
    picture: |
      house-interior afternoon medium
      table 24
      bread 18 on:table
      meat 30 on:table
      tobit 52 pointing happy focus
      tobias 82 walking happy
  - from: 9
    title: Tobit loses his sight
    event: true
    alt: At night Tobit lies beside his courtyard wall, with sparrows perched above him.
    picture: |
      street night close
      stone-wall 50 middle size:1.7
      tobit 50 lying tired focus
      sparrow 34 on:stone-wall perched
      sparrow 52 on:stone-wall perched left
      sparrow 68 on:stone-wall perched left
  - from: 11
    title: Anna’s little goat
    event: true
    alt: Anna stands by her loom with a little goat, while blind Tobit holds up a hand in doubt.
    picture: |
      house-interior
      loom 17 size:1.15
      anna 43 middle shrugging sad size:1.25
      goat 52 speaking size:0.95 color:white y:98 focus
      tobit 83 left refusing blind

echoes: |
  1 a good dinner
  10 sparrows in the wall
  11 Anna wove cloth

questions: |
  100 | 10 | Which birds were in the wall where Tobit slept? | Sparrows | Owls | Eagles | Doves
  200 | 2 | Whom did Tobit send his son to invite to dinner? | A poor man | The king | A priest | A doctor
  300 | 11 | What work did Anna do after Tobit lost his sight? | She wove cloth | She baked bread | She made pots | She sold fish
  400 | 13 | What did Tobit suspect about the young goat that Anna brought home? | That it was stolen | That it was sick | That it was lost | That it cost too much
  500 | 1 | At which feast did Tobit leave his dinner untasted? | Pentecost | Passover | Booths | Trumpets

quotations: |
  13 Where did this kid ... Is it stolen
  14 It has been given ... the wages

puzzleWords: |
  11 Anna | She wove cloth and was given a young goat
