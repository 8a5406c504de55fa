title: A guide for the road
story: Tobias and the angel
intro: Tobias must fetch his father’s silver from faraway Media, but he has never been there and does not know the way.
talk: Tobias had an angel beside him and did not know it. Who has helped you when you had to do something new?

speeches: |
  1 Father, I will | tobias | willing but unsure
  3 Seek a man | tobit | handing over the note
  5 Can I go | tobias | hopefully
  6 I will go | raphael | confidently
  7 Wait for me | tobias | eagerly
  8 Go, and don’t ... wait | raphael
  8 Behold, I have | tobias | excited
  8 Call him to | tobit | carefully
  10 Brother, of what | tobit | politely
  11 Do you seek | raphael | with a smile
  11 I want to | tobit | insisting
  12 I am Azarias | raphael
  13 Welcome, brother | tobit | delighted
  16 Prepare yourself | tobit
  16 Go with this | tobit | blessing him
  17 Why have you | anna | weeping
  20 Don’t worry | tobit | comforting her

scenes:
  - from: 1
    title: A stranger who knows the way
    event: true
    alt: By the city gate, Tobias, holding a note, meets a traveler with faint wings of light, who points the way.
    picture: |
      assyrian-city close
      tobias 20 offering happy holding:letter
      hidden-wings 66
      raphael 66 pointing happy focus
  - from: 9
    title: Tobit hires Azarias
    event: true
    alt: Blind Tobit holds out a coin to the traveler, while Tobias waits with his bag.
    picture: |
      house-interior noon medium
      tobit 44 offering blind holding:coins focus
      raphael 78 left happy holding:staff
      tobias 17 happy holding:bag
  - from: 16
    title: The dog goes too
    event: true
    alt: Tobias, the traveler and a little dog walk away from the city, while Anna weeps beside Tobit.
    picture: |
      road dawn
      city 12 far
      tobit 8 middle waving blind size:0.85
      anna 24 middle weeping size:0.85
      hidden-wings 78
      raphael 78 walking happy holding:staff
      tobias 55 walking happy
      dog 32 walking size:1.5 y:98 focus

echoes: |
  6 I will go with you
  13 Welcome, brother
  21 safe and sound

questions: |
  100 | 16 | Which animal went along when Tobias left home? | His dog | His cat | His lamb | His goat
  200 | 4 | What was the guide whom Tobias found, without knowing it? | An angel | A king | A prophet | A priest
  300 | 17 | What did Anna do when Tobias set out? | She wept | She sang | She followed him | She baked bread
  400 | 12 | What name did the guide give when Tobit asked who he was? | Azarias | Jathan | Shemaiah | Gabrias
  500 | 14 | What daily wage did Tobit offer his son’s guide? | A drachma | A shekel | A talent | A mina

quotations: |
  6 I will go with you ... way well
  17 Why have you sent ... our child

puzzleWords: |
  4 Raphael | The angel who knew the way
  1 Tobias | He set out with a guide and a dog
