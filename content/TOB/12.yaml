title: The guide tells his secret
story: Tobias comes home
intro: Tobit can see, and the feast is over. It is time to pay the guide who brought Tobias safely home.
talk: God saw every kind thing that Tobit did, even in secret. What secret kindness could you do tomorrow?

speeches: |
  1 See, my child | tobit | gratefully
  2 Father, it is | tobias | generously
  4 It is due | tobit | nodding
  5 Take half | tobit
  6 Bless God | raphael | quietly, to them alone
  17 Don’t be afraid | raphael | calming them

scenes:
  - from: 1
    title: Take half of it all
    event: true
    alt: Tobit and Tobias offer bags of silver to the guide, who holds up his hand with a smile.
    picture: |
      house-interior afternoon medium
      tobit 38 offering happy holding:money-bag focus
      tobias 14 happy holding:money-bag
      chest 59 open size:0.7
      raphael 82 left refusing happy
  - from: 11
    title: I am Raphael
    event: true
    alt: Raphael rises with shining wings, while Tobit and Tobias bow to the ground.
    picture: |
      rooftop dusk medium
      light 50 burst
      raphael 54 winged flying y:38 praising happy size:1.1 focus
      tobit 22 prostrate
      tobias 80 left kneeling amazed
      sparkles 50

echoes: |
  7 Do good
  13 I was with you
  20 give God thanks

questions: |
  100 | 17 | What did the angel say when Tobit and Tobias fell on their faces? | Don’t be afraid | Run and hide | Stand up straight | Close your eyes
  200 | 5 | How much of what they had brought home did Tobit offer the guide? | Half | A tenth | A quarter | All of it
  300 | 15 | Raphael said that he was one of how many holy angels? | Seven | Three | Twelve | Forty
  400 | 20 | What did Raphael tell Tobit and Tobias to do just before he ascended? | Write everything in a book | Build an altar of stones | Return to Jerusalem | Keep it all a secret
  500 | 7 | Whose secret did Raphael say it is good to conceal? | A king’s | A friend’s | An angel’s | A father’s

quotations: |
  19 All these days ...
  20 I ascend to him who sent me

puzzleWords: |
  15 Raphael | One of the seven holy angels
