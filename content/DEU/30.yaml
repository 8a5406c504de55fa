title: Choose life
story: Blessings and warnings
intro: 'After all the warnings comes good news: however far the people wander, there is a way home. Now Moses asks them to choose.'
talk: Moses says, “Choose life.” What is one good choice that you made today, and one that you can make tomorrow?
speeches: |
  1-10 It shall happen ... | moses | comforting
  11-14 For this commandment ... | moses | smiling
  15-20 Behold, I have set ... | moses | pleading with love
scenes:
  - from: 1
    title: He will bring you back
    alt: Families with bundles come home from every side and run into each other’s arms.
    picture: |
      road dawn
      house 50 back
      light 50
      man 40 embracing joyful focus
      woman 58 left embracing joyful
      boy 19 running joyful
      girl 80 left running joyful
      stranger 8 middle carrying happy holding:bundle
      woman 92 middle left balancing happy holding:bundle
  - from: 11
    title: The word is very near
    alt: A ladder reaches for the sky and a boat sails over the sea, but a child on the shore holds the glowing scroll.
    picture: |
      seashore morning
      ladder 14 size:1.25
      cloud 16 y:12
      boat 82 size:0.55
      glow 50
      girl 48 offering joyful holding:scroll size:1.5 focus
      glowing-heart 52 y:26 size:0.7
  - from: 15
    title: Two roads
    alt: Moses stands where the road forks, and a child runs toward the blossoming side, away from the dead trees.
    picture: |
      pasture morning
      forked-road
      moses 42 pointing happy holding:staff size:0.95 y:95 focus
      girl 70 running joyful y:86
echoes: |
  4 he will bring you back
  14 very near to you
  19 choose life
questions: |
  100 | 19 | At the end of his great speech, what did Moses tell the people to choose? | Life | Gold | A king | A horse
  200 | 14 | Moses said that the word is very near, in your mouth and in your what? | Heart | Pocket | Tent | Dreams
  300 | 4 | What did Moses promise that God would do for outcasts who returned to him from far away? | Gather them | Forget them | Test them | Hide them
  400 | 19 | What did Moses call to witness when he set the blessing and the curse before Israel? | Heaven and earth | Sun and moon | Joshua and Caleb | Fire and cloud
  500 | 13 | Moses said that the commandment is not in heaven, and neither is it where? | Beyond the sea | Under the earth | Behind the veil | Back in Egypt
quotations: |
  19 Therefore choose life ... descendants
puzzleWords: |
  20 Isaac | He is named between Abraham and Jacob
  18 Jordan | The river to pass over
