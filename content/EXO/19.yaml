title: The mountain of fire
story: The Ten Commandments
intro: At the burning bush, God promised that Moses would bring the people back to this mountain. Now they have arrived.
talk: The people washed and got ready for days to meet God. How do we get ready to meet him at church?

speeches: |
  3 This is what | god | lovingly
  8 All that | israelites | with one voice
  9 Behold, I come | god
  10 Go to the | god | solemnly
  15 Be ready | moses
  21 Go down, warn | god | warning
  23 The people can’t | moses | respectfully
  24 Go down | god | firmly

scenes:
  - from: 1
    title: On eagles’ wings
    alt: A great eagle carries its chick on its back, high over the tents at Mount Sinai.
    picture: |
      mountain-foot dawn wide
      camp 50 middle
      eagle-with-chick 50 size:1.45 y:34 focus
      crowd 24 few looking-up amazed size:0.8
      moses 76 left pointing-up size:0.8
  - from: 10
    title: Getting ready
    event: true
    alt: A mother and daughter wash clothes and hang them to dry at the foot of Mount Sinai.
    picture: |
      mountain-foot noon
      stone 50 back count:12 spread:90
      sinai-washing-line 60 middle focus
      woman 16 offering happy holding:cloth
      trough 44
      girl 68 left pouring happy
      basket 88
  - from: 16
    title: God comes down on Sinai
    event: true
    alt: Mount Sinai blazes with fire, smoke and lightning above the tiny, trembling people.
    picture: |
      mountain-foot sunset wide
      sinai-ablaze
      crowd 17 shielding size:0.7 y:98
      crowd 83 left shielding size:0.7 y:98
      moses 50 raising amazed size:0.8 y:94 focus

notes: |
  15 | sexual | Moses tells the people to keep themselves ready for the third day.

echoes: |
  4 on eagles’ wings
  14 they washed their clothes
  19 louder and louder

questions: |
  100 | 14 | What did the people wash before meeting God at Sinai? | Their clothes | Their tents | Their donkeys | Their dishes
  200 | 19 | Which sound grew louder and louder on Mount Sinai? | A trumpet | A drum | A harp | A bell
  300 | 4 | At Sinai, God said he had carried Israel on whose wings? | Eagles’ | Doves’ | Ravens’ | Storks’
  400 | 11 | On which day did God say he would come down on Mount Sinai? | The third | The seventh | The tenth | The fortieth
  500 | 6 | At Sinai, God said Israel would be a kingdom of what? | Priests | Prophets | Shepherds | Warriors

quotations: |
  4 I bore you on eagles’ wings, and brought you to myself
  8 All that the LORD has spoken we will do

puzzleWords: |
  18 Sinai | The mountain that smoked and shook
